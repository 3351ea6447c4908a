import { useAppStore } from '../../hooks/useAppStore';

export function useSupportRegion(): string {
  return useAppStore(
    state => state.settings.supportRegion ?? state.localization.region,
  );
}
