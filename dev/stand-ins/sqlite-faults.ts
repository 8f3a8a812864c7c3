import type { SimulatedDevice } from "@/dev/stand-ins/simulated-device";
import type { SqliteConnection } from "@/store/sqlite-connection";

/** Makes the statements of `connection` stall or fail while the `databaseFault` switch says so. */
export function injectSqliteFaults(
  connection: SqliteConnection,
  { switches }: SimulatedDevice,
): SqliteConnection {
  function waitForSwitchChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = switches.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function applyFault(): Promise<void> {
    while (switches.getState().databaseFault === "stall") await waitForSwitchChange();
    if (switches.getState().databaseFault === "error") throw new Error("SQLITE_IOERR");
  }

  return {
    ...connection,
    async prepareStatement(sql) {
      const statement = await connection.prepareStatement(sql);
      return {
        ...statement,
        async execute(parameters) {
          await applyFault();
          return statement.execute(parameters);
        },
      };
    },
  };
}
