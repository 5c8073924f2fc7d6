export { NewStoryScreen as default } from '@/features/stories/new-story-screen';
