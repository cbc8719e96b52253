import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './phoneEvents';

/** Long enough for a request, a navigation and a sheet's first frame. */
const SETTLE_TIME_MS = 50;

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(SETTLE_TIME_MS);
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur', { nativeEvent: {} });
  await advanceTime(1);
}
