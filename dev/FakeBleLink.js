import {getPacketSize} from '../src/controller/bleConstants';
import {createFrameReassembler} from '../src/controller/frameReassembler';
import {COMMANDS} from '../src/controller/smpCommands';
import {
  decodeHeader,
  encodeFrame,
  OPERATIONS,
  splitFrame,
} from '../src/controller/smpFrame';
import {encodeReply} from '../src/simulator/commandDispatch';
import {
  applyReplyFault,
  getRefusal,
  isDisconnectDue,
  isFrame,
  isWriteOf,
  REPLY_DELAYS_MS,
} from './linkFaults';

/** One FakeBleManager connection: fragments to the MTU and injects link faults. */
export class FakeBleLink {
  /** The listeners of monitorCharacteristicForDevice. */
  monitors = new Set();
  isDiscovered = false;

  #options;
  #reassembler;
  #timeoutIds = new Set();
  #replyCount = 0;
  #isConfigWritten = false;

  /** `options` is `{transport, mtu, getFault, onRequest, onNotify, onDrop, onCrash}`. */
  constructor(options) {
    this.#options = options;
    this.mtu = options.mtu;
    this.#reassembler = createFrameReassembler({
      maxFrameSize: Infinity,
      onFrame: (request) => this.#forwardRequest(request),
      onError: (error) => {
        throw error;
      },
    });
    options.transport.subscribe({
      onPacket: (bytes) => this.#forwardReply(bytes),
      onClose: options.onDrop,
    });
  }

  /** Android truncates a packet that exceeds the MTU without an error. */
  receivePacket(packet) {
    this.#reassembler.addPacket(packet.subarray(0, getPacketSize(this.mtu)));
  }

  close() {
    this.#timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
    this.#options.transport.close();
  }

  #forwardRequest(request) {
    const {transport, getFault, onRequest, onDrop, onCrash} = this.#options;
    const fault = getFault();
    const refusal = getRefusal(fault, request);
    onRequest(request);
    if (isDisconnectDue(fault, request)) {
      onDrop();
    } else if (refusal !== null) {
      this.#forwardReply(encodeReply(request, refusal));
    } else {
      this.#isConfigWritten ||= isWriteOf(request, COMMANDS.config);
      transport.write(encodeFrame(request)).catch(onDrop);
      if (fault === 'imageDoesNotBoot' && isWriteOf(request, COMMANDS.reset)) {
        onCrash();
      }
    }
  }

  #forwardReply(bytes) {
    const fault = this.#options.getFault();
    if (
      fault === 'disconnectAfterWrite' &&
      isFrame(decodeHeader(bytes), OPERATIONS.writeResponse, COMMANDS.config)
    ) {
      this.#options.onDrop();
      return;
    }
    const packets = applyReplyFault(fault, bytes, {
      replyIndex: this.#replyCount++,
      isConfigWritten: this.#isConfigWritten,
    }).flatMap((frame) => splitFrame(frame, getPacketSize(this.mtu)));
    const notifyPackets = () =>
      packets.forEach((packet) => this.#options.onNotify(packet));

    if (fault in REPLY_DELAYS_MS) {
      const timeoutId = setTimeout(() => {
        this.#timeoutIds.delete(timeoutId);
        notifyPackets();
      }, REPLY_DELAYS_MS[fault]);
      this.#timeoutIds.add(timeoutId);
    } else {
      notifyPackets();
    }
  }
}
