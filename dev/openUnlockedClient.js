import {computeUnlockHmac} from '../src/controller/lightingMessages';
import {createSmpClient} from '../src/controller/smpClient';
import {COMMANDS} from '../src/controller/smpCommands';
import {SAMPLE_CONTROLLERS} from './sampleControllers';

/**
 * An SMP client for a controller that has the first sample's key. Unlike the
 * connection manager, it accepts any buffer size.
 */
export const openUnlockedClient = async ({openTransport}) => {
  const client = createSmpClient(await openTransport());
  await client.readBufferParameters();
  const {nonce} = await client.read(COMMANDS.challenge);
  await client.write(COMMANDS.unlock, {
    hmac: computeUnlockHmac(SAMPLE_CONTROLLERS[0].key, nonce),
  });
  return client;
};
