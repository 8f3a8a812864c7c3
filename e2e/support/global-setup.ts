import { createExpoCommand, EXPO_VARIABLES } from "@/dev/servers/expo-cli";
import { startPreviewServer } from "@/dev/servers/preview-server";
import { PREVIEW_DIRECTORY, runCommand } from "@/dev/servers/processes";
import { startTestBackend } from "@/dev/servers/test-backend";

/** Exports the preview and serves it with the real server, unless PREVIEW_URL names a running one. */
export default async function startPreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) return;

  const exportDirectory = `${PREVIEW_DIRECTORY}/dist`;
  const backend = await startTestBackend();
  try {
    console.log("Exporting the preview…");
    const command = createExpoCommand("export", "--platform", "web", "--no-minify");
    await runCommand(command, PREVIEW_DIRECTORY, EXPO_VARIABLES);
    const preview = await startPreviewServer({ ...backend, port: 0, app: { exportDirectory } });
    process.env.PREVIEW_URL = preview.url;
    return async () => {
      await preview.stop();
      await backend.stop();
    };
  } catch (error) {
    await backend.stop();
    throw error;
  }
}
