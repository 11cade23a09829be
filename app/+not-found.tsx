import { NavBar, NotFoundState, Screen } from '@/components/ui';

export default function NotFoundRoute() {
  return (
    <Screen header={<NavBar />}>
      <NotFoundState />
    </Screen>
  );
}
