export { FindPeopleScreen as default } from '@/features/people/find-people-screen';
