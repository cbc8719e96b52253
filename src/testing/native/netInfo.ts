import { addPhoneListener, phone } from '../phone';

export const netInfo = {
  configure: jest.fn(),
  addEventListener(listener) {
    listener({ isConnected: phone.isConnected });
    return addPhoneListener('network', listener).remove;
  },
};
