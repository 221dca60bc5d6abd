export { ExercisesScreen as default } from '@/features/library/exercises-screen';
