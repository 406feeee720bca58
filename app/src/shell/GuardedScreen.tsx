import type { Account } from '@butcher/core/contract/sign-in';
import { basicText } from '@butcher/core/locales/common/basics';
import { reloadAppAsync } from 'expo';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Suspense, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { UUID_REGEX } from 'valibot';
import { reportCrash } from '../api/crashes';
import { UnseenField } from '../butcher/scanning/UnseenField';
import { useText } from '../device/language';
import { goHome } from '../navigation/navigator';
import { audienceOf, type ScreenName } from '../navigation/routes';
import { onDemand } from '../navigation/screens';
import { useMembershipOf, Workplace } from '../navigation/workplace';
import { Button } from '../ui/Button';
import { ForAccount } from '../ui/ForAccount';
import { Screen } from '../ui/Screen';
import { Empty, Loading } from '../ui/states';
import { SwitchAccount } from '../ui/SwitchAccount';
import { screens } from './screens';
import { Themed } from './Themed';

const SignIn = onDemand(async () => (await import('../common/sign-in/SignIn')).SignIn);

function Obstacle({
  kind,
  onPress,
}: {
  kind: 'notStaff' | 'badLink' | 'broken';
  onPress: () => void;
}): ReactNode {
  const say = useText(basicText)[kind];
  return (
    <Screen title={say.title}>
      <Empty glyph={CircleAlert} title={say.text}>
        {kind === 'notStaff' && <SwitchAccount />}
        <Button label={say.action} onPress={onPress} />
      </Empty>
    </Screen>
  );
}

function StaffOnly({ account, children }: { account: Account; children: ReactNode }): ReactNode {
  const membership = useMembershipOf(account);
  if (!membership) return <Obstacle kind="notStaff" onPress={() => goHome('Customer')} />;
  return (
    <Workplace key={membership.shopId} value={membership}>
      <Themed side="counter">
        <UnseenField />
        {children}
      </Themed>
    </Workplace>
  );
}

/** Sign-in stands in a screen's place and at its address, so the person is where they meant to be afterwards. */
function Admitted({ name, children }: { name: ScreenName; children: ReactNode }): ReactNode {
  const audience = audienceOf(name);
  if (audience === 'anybody') return children;
  return (
    <ForAccount otherwise={() => <SignIn />}>
      {(account) => (audience === 'staff' ? <StaffOnly account={account}>{children}</StaffOnly> : children)}
    </ForAccount>
  );
}

const SLUG = /^[\w-]{1,200}$/;

const isMalformed = (name: string, value: string): boolean =>
  name === 'qrSlug' ? !SLUG.test(value) : name.endsWith('Id') && !UUID_REGEX.test(value);

const namesMalformedId = (params: object = {}): boolean =>
  Object.entries(params).some(([name, value]) => value !== undefined && isMalformed(name, String(value)));

export function GuardedScreen({ route }: { route: { name: string; params?: object } }): ReactNode {
  const name = route.name as ScreenName;
  const Content = screens[name] as ComponentType;
  if (namesMalformedId(route.params))
    return (
      <Obstacle
        kind="badLink"
        onPress={() => goHome(audienceOf(name) === 'staff' ? 'Counter' : 'Customer')}
      />
    );
  // Another order or product starts the screen afresh. Another view of the same thing does not.
  const subject = JSON.stringify({ ...route.params, view: undefined });
  return (
    <ErrorBoundary
      onError={(error) => void reportCrash(name, error)}
      fallback={<Obstacle kind="broken" onPress={() => void reloadAppAsync()} />}
    >
      <Suspense fallback={<Loading />}>
        <Admitted name={name}>
          <Content key={subject} {...route.params} />
        </Admitted>
      </Suspense>
    </ErrorBoundary>
  );
}
