import { once } from 'node:events';
import { createServer } from 'node:net';
import { claimPorts, HOST } from './ports';

test('finds different ports, none of which an outgoing connection can take', async () => {
  const ports = Object.values(await claimPorts());
  expect(new Set(ports).size).toBe(ports.length);
  expect(Math.max(...ports)).toBeLessThan(32_768);
});

test('names a fixed port that is busy', async () => {
  const other = createServer().listen(0, HOST);
  await once(other, 'listening');
  const { port } = other.address();
  await expect(claimPorts({ web: port })).rejects.toThrow(
    `Port ${port} (web) is busy`,
  );
  other.close();
});
