import "@testing-library/react-native/dont-cleanup-after-each";

import { timeoutManager } from "@tanstack/react-query";
import { cleanupAsync, configure } from "@testing-library/react-native";

// The library's own cleanup first yields to the event loop, where a running app updates outside act.
afterEach(cleanupAsync);

// Screens wait for real SQLite, file and image work, on machines of any speed.
configure({ asyncUtilTimeout: 15_000 });

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// React reads the clock for each component, and React Native's mock would record every call.
performance.now = Date.now;

// The query cache's timers run for minutes and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});
