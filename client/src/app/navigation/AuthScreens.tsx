import type { Me } from '@crew/core/accounts/schemas';
import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useArrival } from '@/lib/device/links';
import { NamePage } from '../(auth)/name/page';
import { NewPasswordPage } from '../(auth)/new-password/page';
import { SignInPage } from '../(auth)/sign-in/page';
import { SignUpPage } from '../(auth)/sign-up/page';
import { WelcomePage } from '../(auth)/welcome/page';
import type { AuthParams } from '../params';
import { Navigation } from './Navigation';

const Stack = createNativeStackNavigator<AuthParams>();

const LINKING: LinkingOptions<ParamListBase> = {
  prefixes: [],
  config: {
    screens: {
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      Name: 'name',
      NewPassword: 'new-password',
      Welcome: 'welcome',
    },
  },
};

type Step = 'sign-in' | 'name' | 'new-password' | 'welcome';

/** What still stands between a signed-in person and the workspace, if anything. */
export function stepFor({ user, member }: Me, invited: boolean, offersPassword: boolean): Step | undefined {
  if (!user.displayName) return 'name';
  if (user.passwordCleared || offersPassword) return 'new-password';
  return invited || !member ? 'welcome' : undefined;
}

export function AuthScreens({ step }: { step: Step }): ReactElement {
  const invited = useArrival((arrival) => arrival.inviteCode !== undefined);
  return (
    <Navigation linking={LINKING}>
      <Stack.Navigator
        initialRouteName={step === 'sign-in' && invited ? 'SignUp' : undefined}
        screenOptions={{ headerShown: false }}
      >
        {step === 'sign-in' && (
          <>
            <Stack.Screen name="SignIn" component={SignInPage} options={{ title: 'Sign in' }} />
            <Stack.Screen name="SignUp" component={SignUpPage} options={{ title: 'Sign up' }} />
          </>
        )}
        {step === 'name' && (
          <Stack.Screen name="Name" component={NamePage} options={{ title: 'Your name' }} />
        )}
        {step === 'new-password' && (
          <Stack.Screen name="NewPassword" component={NewPasswordPage} options={{ title: 'New password' }} />
        )}
        {step === 'welcome' && (
          <Stack.Screen name="Welcome" component={WelcomePage} options={{ title: 'Welcome' }} />
        )}
      </Stack.Navigator>
    </Navigation>
  );
}
