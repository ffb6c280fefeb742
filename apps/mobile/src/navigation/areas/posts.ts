import type { Channel } from '@kosher/types/posts';
import { later, type AppArea } from '../area';

declare module '../../destinations' {
  interface Destinations {
    Blog: undefined;
    Post: { id: string };
    Compose: { channel?: Channel; sharedPostId?: string } | undefined;
  }
}

const feeds = () => import('../../screens/posts/Feeds');

export const postsArea: AppArea = {
  tabs: { Wall: later(feeds, 'Wall') },
  screens: {
    Blog: { path: 'blog', component: later(feeds, 'Blog') },
    Post: { path: 'posts/:id', component: later(() => import('../../screens/posts/PostPage'), 'PostPage') },
    Compose: { path: 'compose', component: later(() => import('../../screens/posts/Compose'), 'Compose') },
  },
  slots: { moreRows: later(feeds, 'BlogRow'), profileSections: later(feeds, 'ProfilePosts') },
  bellTargets: { post: (navigation, { targetId }) => navigation.navigate('Post', { id: targetId }) },
};
