import failOnConsole from "jest-fail-on-console";

// Screens run on real timers, so whether React warns about act depends on the machine's speed.
// That warning is printed without failing the test.
failOnConsole({ allowMessage: (message) => message.includes("was not wrapped in act(...)") });
