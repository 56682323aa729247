export const SMP_SERVICE_UUID = '8d53dc1d-1db7-4cd3-868b-8a527460aa84';
export const SMP_CHARACTERISTIC_UUID = 'da2e7828-fbce-4e01-ae9e-261174997c48';

const ATT_HEADER_SIZE = 3;
const MAX_ATTRIBUTE_SIZE = 512;

export const getPacketSize = (mtu) =>
  Math.min(mtu - ATT_HEADER_SIZE, MAX_ATTRIBUTE_SIZE);
