import { AddEmailScreen } from '../features/auth/screens/AddEmailScreen';
import { RootStack } from './RootStack';

/** The screens that work without an active company. CompanyPicker must stay first. */
export const accountScreens = (
  <>
    <RootStack.Screen name="AddEmail" component={AddEmailScreen} />
  </>
);
