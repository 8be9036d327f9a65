const PRINTER_CONFIG = { deviceId: "DC:0D:30:00:00:01", name: "Virtual Printer", widthMm: 58, lastOkAt: null };

function setPrinterState(page, state) {
  return page.evaluate((fields) => globalThis.virtualPrinter.setState(fields), state);
}

async function pressButton(page, name, expectedText) {
  await page.getByRole("button", { name }).click();
  await page.getByText(expectedText, { exact: true }).waitFor();
}

async function openPrinters(openDevice, { admin }, storage) {
  const page = await openDevice({ user: admin, storage });
  await page.getByRole("tab", { name: "Manage" }).click();
  await pressButton(page, /^Printers/, "For this device");
  return page;
}

export const scenes = {
  async search({ createCompany, openDevice, capture }) {
    const page = await openPrinters(openDevice, await createCompany({ departmentCount: 1, hasActivity: false }));
    await capture(page, "unpaired");

    await setPrinterState(page, { isPermissionGranted: false });
    await pressButton(page, "Find printers", "Bluetooth permission needed");
    await capture(page, "denied");

    await setPrinterState(page, { isPermissionGranted: true, isBluetoothOn: false });
    await pressButton(page, "Try again", "Bluetooth is off");
    await capture(page, "bluetooth-off");

    await setPrinterState(page, { isBluetoothOn: true, isClassicOnly: true });
    await pressButton(page, "Try again", "Looking for printers…");
    await capture(page, "scanning");
    await page.getByText("No printers found").waitFor();
    await capture(page, "nothing-found");

    await setPrinterState(page, { isClassicOnly: false });
    await pressButton(page, "Search again", "Nearby devices");
    await capture(page, "found");

    await setPrinterState(page, { isPoweredOn: false });
    await pressButton(page, "Pair Virtual Printer", /^Couldn't pair/);
    await capture(page, "pairing-failed");
  },

  async paired({ createCompany, openDevice, capture, isLongest }) {
    const company = await createCompany({ departmentCount: 1, hasActivity: false });
    const printerConfig = isLongest
      ? { ...PRINTER_CONFIG, name: "BlueTooth_Printer_RPP02N_4F1A", widthMm: 80 }
      : PRINTER_CONFIG;
    const page = await openPrinters(openDevice, company, { "device:printer": printerConfig });
    await capture(page);

    await setPrinterState(page, { widthMm: printerConfig.widthMm });
    await pressButton(page, "Print test ticket", "Test ticket printed");
    await capture(page, "printed");

    await setPrinterState(page, { hasPaper: false });
    await pressButton(page, "Print test ticket", "Print failed");
    await capture(page, "no-paper");

    await page.getByRole("button", { name: "Forget this printer" }).click();
    await capture(page, "forget");
  },

  async failure({ createCompany, openDevice, capture }) {
    const { admin } = await createCompany({ departmentCount: 1 });
    const page = await openDevice({ user: admin, storage: { "device:printer": PRINTER_CONFIG } });
    await page.getByRole("tab", { name: "Issue" }).click();
    await setPrinterState(page, { isPoweredOn: false });
    await pressButton(page, /^Issue .* token$/, "Print failed");
    await capture(page);
  },

  async scripts({ createCompany, openDevice, capture, isLongest }) {
    const company = await createCompany({ departmentCount: 1, hasActivity: false });
    await company.refs.company.update({
      name: "Phòng khám Hòa Bình",
      ticketHeader: isLongest
        ? "مرحباً بكم في عيادة النور، يرجى الجلوس ومتابعة الشاشة حتى يظهر رقمكم. شكراً لكم"
        : "عيادة النور",
      ticketFooter: "मुख्य काउंटर",
    });
    const page = await openPrinters(openDevice, company, { "device:printer": PRINTER_CONFIG });
    await pressButton(page, "Print test ticket", "Test ticket printed");
    await page.keyboard.press("Alt+KeyP");
    await capture(page, "virtual-printer");
  },
};
