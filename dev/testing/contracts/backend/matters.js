import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';

export function describeMattersContract(getContext) {
  describe('matters', () => {
    let context;
    let member;
    let matter;
    let bytes;
    let sha256;

    async function downloadBundle(extraHeaders, session = member.session) {
      const {backend, downloader, fileSystem} = context;
      const {url, headers} = backend.getBundleRequest(session, matter.id);
      const path = `${fileSystem.cacheDirectory}/download`;
      const response = await downloader.downloadToFile({
        url,
        path,
        headers: {...headers, ...extraHeaders},
      });
      const body = await fileSystem.readBytes(path, 0, 2 * bytes.length);
      return {...response, body: Buffer.from(body)};
    }

    beforeEach(async () => {
      context = getContext();
      member = await context.signIn();
      const bundle = await context.publishMatter([member]);
      matter = bundle.matter;
      bytes = readFileSync(bundle.path);
      sha256 = createHash('sha256').update(bytes).digest('hex');
    });

    test('lists a matter with the size and hash of its bundle', async () => {
      expect(await context.backend.listMatters(member.session)).toEqual({
        matters: [
          {
            ...matter,
            sha256,
            sizeBytes: bytes.length,
            encrypted: false,
            updatedAt: expect.any(Number),
          },
        ],
      });
    });

    test('lists matters by title', async () => {
      await context.publishMatter([member], {title: 'Aardvark v. Zebra'});

      const {matters} = await context.backend.listMatters(member.session);

      expect(matters.map(({title}) => title)).toEqual([
        'Aardvark v. Zebra',
        matter.title,
      ]);
    });

    test('hides a matter from a user who is not a member', async () => {
      const {session} = await context.signIn();

      expect(await context.backend.listMatters(session)).toEqual({matters: []});
      expect((await downloadBundle({}, session)).status).toBe(404);
    });

    test('sends the whole bundle with its hash as the ETag', async () => {
      expect(await downloadBundle()).toMatchObject({
        status: 200,
        headers: {etag: `"${sha256}"`},
        body: bytes,
      });
    });

    test('sends a range of the same revision', async () => {
      const response = await downloadBundle({
        Range: 'bytes=10-19',
        'If-Range': `"${sha256}"`,
      });

      expect(response).toMatchObject({
        status: 206,
        headers: {'content-range': `bytes 10-19/${bytes.length}`},
        body: bytes.subarray(10, 20),
      });
    });

    test('cuts a range short at the end of the bundle', async () => {
      const {body} = await downloadBundle({Range: 'bytes=10-99999999'});

      expect(body).toEqual(bytes.subarray(10));
    });

    test('answers a range of an earlier revision with the whole new bundle', async () => {
      const {path} = await context.publishMatter([member], {
        id: matter.id,
        revision: 2,
      });

      const response = await downloadBundle({
        Range: 'bytes=10-19',
        'If-Range': `"${sha256}"`,
      });

      expect(response).toMatchObject({status: 200, body: readFileSync(path)});
    });

    test('answers a range after the end with 416', async () => {
      expect(
        await downloadBundle({Range: `bytes=${bytes.length}-`}),
      ).toMatchObject({
        status: 416,
        headers: {'content-range': `bytes */${bytes.length}`},
      });
    });

    test('answers a revoked token with 401', async () => {
      await context.backend.signOut(member.session);

      expect((await downloadBundle()).status).toBe(401);
    });
  });
}
