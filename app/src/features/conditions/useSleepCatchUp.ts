export function useSleepCatchUp(): void {}
