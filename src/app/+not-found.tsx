import { NotFoundScreen } from '../features/settings/not-found-screen';

export default function NotFoundRoute() {
  return <NotFoundScreen />;
}
