import { once } from "node:events";
import { request } from "node:http";
import { createForm } from "./fixtures.js";

/** Sends the first half of an upload with chunked encoding, and lets the test decide the rest. */
export async function startPartialUpload(client, parts: Record<string, unknown>) {
  const encodedForm = new Response(createForm(parts));
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const upload = request(`${client.url}/photos`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${client.token}`,
      "content-type": encodedForm.headers.get("content-type"),
    },
  });
  // Aborting the upload or killing the server resets the connection.
  upload.on("error", () => {});
  const response = new Promise((resolve) => upload.on("response", resolve));
  const middleIndex = Math.floor(body.length / 2);
  upload.write(body.subarray(0, middleIndex));
  return {
    abort: () => upload.destroy(),
    async finish() {
      upload.end(body.subarray(middleIndex));
      const reply = await response;
      await once(reply.resume(), "end");
      return reply.statusCode;
    },
  };
}
