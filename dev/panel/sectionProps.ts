import type { FakeAdapters } from '../fakes/fakeAdapters';
import type { Phone } from './usePhone';

export interface SectionProps {
  phone: Phone;
  adapters: FakeAdapters;
}
