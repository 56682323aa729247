import {rejectOnTimeout} from '../cancellation';
import {COMMANDS} from '../smpCommands';
import {confirmRunningImage, readImageState} from './imageCommands';

// The phone notices a reboot only after the link's supervision timeout.
const LINK_CLOSE_TIMEOUT_MS = 10000;

const resetController = async (client) => {
  try {
    await client.write(COMMANDS.reset, {});
    await rejectOnTimeout(
      client.waitUntilClosed(),
      LINK_CLOSE_TIMEOUT_MS,
      'Reset',
    );
  } catch (error) {
    // Without a reply it may still have rebooted; the next image state tells.
    if (error.code === 'rejected') {
      throw error;
    }
  }
};

/**
 * Takes the next step for an image that was marked for test. It depends only on
 * the image state, so it can be repeated after any interruption. Resolves to:
 *
 * - 'confirmed': the image runs and stays.
 * - 'restarting': a reset was sent. Reconnect and call this again.
 * - 'inactive': another image runs, and this one will not boot.
 */
export const advanceActivation = async (client, imageHash) => {
  const {running, spare} = await readImageState(client);
  if (running.imageHash === imageHash) {
    if (!running.isConfirmed) {
      await confirmRunningImage(client);
    }
    return 'confirmed';
  }
  if (spare?.imageHash === imageHash && spare.isPending) {
    await resetController(client);
    return 'restarting';
  }
  return 'inactive';
};

/**
 * Resolves to `{imageHash, fromVersion, toVersion}` if an image is marked for
 * test or runs unconfirmed, and otherwise to null.
 */
export const findUnfinishedUpdate = async (client) => {
  const {running, spare} = await readImageState(client);
  if (spare === null || (running.isConfirmed && !spare.isPending)) {
    return null;
  }
  const [oldImage, newImage] = spare.isPending
    ? [running, spare]
    : [spare, running];
  return {
    imageHash: newImage.imageHash,
    fromVersion: oldImage.version,
    toVersion: newImage.version,
  };
};
