import {createLinkModel, getLinkLimit} from '../../benchmarks/linkModel';
import {COMMANDS} from '../../src/controller/smpCommands';
import {encodeFrame, OPERATIONS} from '../../src/controller/smpFrame';
import {createTestBench} from './testBench';

const sendRequests = async (requestCount) => {
  const link = createLinkModel({
    controller: createTestBench().controller,
    mtu: 247,
  });
  const transport = await link.openTransport();
  const startTime = Date.now();
  const replyTimes = [];
  transport.subscribe({
    onPacket: () => replyTimes.push(Date.now() - startTime),
  });
  for (let sequence = 0; sequence < requestCount; sequence++) {
    await transport.write(
      encodeFrame({
        ...COMMANDS.parameters,
        operation: OPERATIONS.read,
        sequence,
        payload: {},
      }),
    );
  }
  await jest.advanceTimersByTimeAsync(300);
  return {replyTimes, droppedFrameCount: link.getDroppedFrameCount()};
};

test('carries at most 48.8 kB/s at MTU 247', () => {
  expect(getLinkLimit(247)).toBe(48800);
});

test('sends a request at one event and its reply at the next', async () => {
  expect((await sendRequests(1)).replyTimes).toEqual([60]);
});

test('drops the frames that find no free buffer', async () => {
  expect(await sendRequests(6)).toEqual({
    replyTimes: [60, 60, 60, 60],
    droppedFrameCount: 2,
  });
});
