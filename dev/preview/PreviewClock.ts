import { FakeClock } from '../fakes/FakeClock';

/** A fake clock whose language follows the `locale` query parameter, if there is one. */
export class PreviewClock extends FakeClock {
  override getLocales(): string[] {
    const locale = new URLSearchParams(window.location.search).get('locale');
    return locale ? [locale] : super.getLocales();
  }
}
