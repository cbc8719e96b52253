import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './phoneEvents';

export async function submitEmail(email: string) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await advanceTime(1);
}

export async function requestEmailCode(email: string) {
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with email' }));
  await submitEmail(email);
}

export async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
  await advanceTime(1);
}
