import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findUnusedPorts, LOOPBACK_ADDRESS } from '../support/resources.js';

const CREDENTIALS = { accessKey: 'test-access-key', secretKey: 'test-secret-key' };
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((component) => [
  `${component}.port`,
  `${component}.port.grpc`,
]);

/** Starts `weed` from PATH with an S3 gateway on loopback. It takes seconds to become ready. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(join(tmpdir(), 'whichbox-seaweedfs-'));
  const removeDirectory = () => rm(directory, { recursive: true, force: true });
  const identities = [{ name: 'test', credentials: [CREDENTIALS], actions: ['Admin'] }];
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities }));

  const ports = await findUnusedPorts(PORT_FLAGS.length);
  const child = spawn(
    'weed',
    [
      `-logdir=${directory}`,
      'server',
      `-dir=${directory}`,
      `-ip=${LOOPBACK_ADDRESS}`,
      `-ip.bind=${LOOPBACK_ADDRESS}`,
      ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=100',
      '-volume.minFreeSpace=0',
      `-filer.localSocket=${join(directory, 'filer.sock')}`,
      '-s3',
      `-s3.config=${join(directory, 's3.json')}`,
      `-s3.localSocket=${join(directory, 's3.sock')}`,
      '-s3.port.iceberg=0',
    ],
    { cwd: directory, env: { PATH: process.env.PATH }, stdio: 'ignore' },
  );
  try {
    await once(child, 'spawn');
  } catch (cause) {
    await removeDirectory();
    throw new Error('Cannot run `weed`. Install SeaweedFS and add it to PATH.', { cause });
  }
  const exit = once(child, 'exit');

  return {
    config: {
      S3_ENDPOINT: `http://${LOOPBACK_ADDRESS}:${ports[PORT_FLAGS.indexOf('s3.port')]}`,
      S3_REGION: 'us-east-1',
      S3_ACCESS_KEY_ID: CREDENTIALS.accessKey,
      S3_SECRET_ACCESS_KEY: CREDENTIALS.secretKey,
      S3_FORCE_PATH_STYLE: true,
    },
    async stop() {
      child.kill('SIGKILL');
      await exit;
      await removeDirectory();
    },
  };
}
