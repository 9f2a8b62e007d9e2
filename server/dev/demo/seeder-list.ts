import type { DemoSeeder } from './seeder.ts';
import { listReviewEvents } from './seeders/reviews.ts';
import { listUpdateEvents } from './seeders/updates.ts';

export const SEEDERS: DemoSeeder[] = [listUpdateEvents, listReviewEvents];
