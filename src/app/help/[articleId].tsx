import { useLocalSearchParams } from 'expo-router';

import { ArticleScreen } from '../../features/help/article-screen';
import { useServices } from '../../services/services-context';

export default function ArticleRoute() {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  return <ArticleScreen {...useServices()} articleId={articleId} />;
}
