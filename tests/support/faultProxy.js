import { once } from "node:events";
import { connect, createServer } from "node:net";
import { LOOPBACK_HOST, PORTS } from "../../dev/settings.js";

const SERVICE_NAMES = ["auth", "firestore", "functions"];

/**
 * Starts a TCP proxy on loopback in front of each emulator. A device that uses `ports` then suffers the faults that
 * the returned methods inject, while its operating system still reports a connected network.
 */
export async function startFaultProxy() {
  const connections = new Set();
  let state = "open";
  let responseFault = null;

  function relayConnection(client, targetPort) {
    const server = connect(targetPort, LOOPBACK_HOST);
    const connection = { targetPort, isStalled: state === "stalled", responseFault: null, close: closeConnection };
    function closeConnection() {
      connections.delete(connection);
      client.destroy();
      server.destroy();
    }
    connections.add(connection);

    client.on("data", (chunk) => {
      if (connection.isStalled && state === "open") closeConnection();
      if (connection.isStalled) return;
      if (responseFault && chunk.includes(responseFault.requestText)) {
        connection.responseFault = responseFault.type;
        responseFault = null;
      }
      server.write(chunk);
    });
    server.on("data", (chunk) => {
      if (connection.responseFault === "reset") closeConnection();
      if (connection.responseFault === "stall") connection.isStalled = true;
      if (!connection.isStalled && !client.destroyed) client.write(chunk);
    });
    client.on("error", closeConnection).on("close", closeConnection);
    // A stalled connection does not deliver the server's close either.
    const relayClose = () => connection.isStalled || client.end();
    server.on("error", relayClose).on("close", relayClose);
    if (state === "cut") closeConnection();
  }

  const servers = SERVICE_NAMES.map((name) =>
    createServer((client) => relayConnection(client, PORTS[name])).listen(0, LOOPBACK_HOST),
  );
  await Promise.all(servers.map((server) => once(server, "listening")));

  function cutConnections() {
    state = "cut";
    connections.forEach((connection) => connection.close());
  }

  return {
    ports: Object.fromEntries(SERVICE_NAMES.map((name, index) => [name, servers[index].address().port])),
    /** Closes every connection, and each new one. */
    cutConnections,
    /**
     * Drops all packets silently. As behind a restarted router, the affected connections never work again: once the
     * network is restored they stay silent until the client writes, which resets them.
     */
    stallConnections() {
      state = "stalled";
      connections.forEach((connection) => (connection.isStalled = true));
    },
    countConnections: (serviceName) =>
      [...connections].filter(({ targetPort }) => targetPort === PORTS[serviceName]).length,
    /** Lets new connections through. */
    restoreConnections() {
      state = "open";
    },
    /** Delivers the next request that contains `requestText`, then loses its response by "reset" or by "stall". */
    loseNextResponse(requestText, type) {
      responseFault = { requestText, type };
    },
    async stopProxy() {
      cutConnections();
      await Promise.all(servers.map((server) => once(server.close(), "close")));
    },
  };
}
