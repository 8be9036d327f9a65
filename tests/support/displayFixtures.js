/** The parameters of `addDisplay` for a split display of every department of a test company, without the code. */
export function getDisplaySettings({ departments }) {
  return { name: "Waiting room", departmentIds: departments.map(({ departmentId }) => departmentId), layout: "split" };
}

/** Pairs a display with a test company through the public actions. `fields` override the parameters of `addDisplay`. */
export async function pairTestDisplay(company, fields = {}) {
  const deviceClient = company.server.createClient();
  const { pairingId, pairingSecret, pairingCode } = await deviceClient.createPairingCode();
  const { displayId } = await company.admin.client.addDisplay({
    ...getDisplaySettings(company),
    pairingCode,
    ...fields,
  });
  const { customToken } = await deviceClient.pairDisplay({ pairingId, pairingSecret });
  return { displayId, customToken };
}
