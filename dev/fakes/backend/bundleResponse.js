export async function readBundle(bundleUrl) {
  const response = await fetch(bundleUrl);
  return new Uint8Array(await response.arrayBuffer());
}

export function createErrorResponse(status, code, headers) {
  return new Response(JSON.stringify({code, message: code}), {status, headers});
}

/** Answers GET /matters/{id}/bundle, with its `Range` and `If-Range` rules. */
export async function createBundleResponse({bundleUrl, metadata}, headers) {
  const bytes = await readBundle(bundleUrl);
  const etag = `"${metadata.sha256}"`;
  const range = /^bytes=(\d+)-(\d*)$/.exec(headers.get('Range'));
  if (!range || (headers.get('If-Range') ?? etag) !== etag) {
    return new Response(bytes, {headers: {etag, 'Accept-Ranges': 'bytes'}});
  }
  const startIndex = Number(range[1]);
  if (startIndex >= bytes.length) {
    return createErrorResponse(416, 'range_not_satisfiable', {
      'Content-Range': `bytes */${bytes.length}`,
    });
  }
  const lastIndex = Math.min(Number(range[2] || Infinity), bytes.length - 1);
  return new Response(bytes.subarray(startIndex, lastIndex + 1), {
    status: 206,
    headers: {
      etag,
      'Content-Range': `bytes ${startIndex}-${lastIndex}/${bytes.length}`,
    },
  });
}
