import { testSeedsFrom } from './long-run';

testSeedsFrom(51);
