import { formatCount } from './text';

const FIRST_HOURS = { morning: 4, afternoon: 12, evening: 17 };

export function getGreeting(hour: number): string {
  if (hour < FIRST_HOURS.morning || hour >= FIRST_HOURS.evening) {
    return 'Good evening';
  }
  return hour < FIRST_HOURS.afternoon ? 'Good morning' : 'Good afternoon';
}

export function getCheckInPrompt(streakDayCount: number): string {
  return streakDayCount === 0
    ? 'It takes about 15 seconds'
    : `Check in to make it ${formatCount(streakDayCount + 1, 'day')}`;
}

export function describeStreak(streakDayCount: number): string {
  return streakDayCount > 1
    ? `${streakDayCount} days in a row`
    : 'Your streak starts here';
}
