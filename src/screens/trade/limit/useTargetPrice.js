import { useState } from 'react';
import {
  convertRateToPrice,
  createPriceView,
  isWorseThanMarket,
  validateTargetPrice,
} from '../../../ethereum/orderPrice';
import { formatPrice } from '../../../utils/format';
import { formatExactPrice, removeGrouping } from '../../../utils/orderText';
import { useMarketRate } from '../useMarketRate';

/** The target price of `pair`: typed, chosen as a distance from the market, or taken from `prefill.targetRate`. */
export function useTargetPrice(pair, prefill) {
  const marketRate = useMarketRate(pair);
  const defaultView = createPriceView(pair);
  const [draft, setDraft] = useState({ view: defaultView, text: '', presetPercent: null });
  const { view, text, presetPercent } = draft;

  if (prefill?.targetRate && prefill !== draft.prefill) {
    const prefillText = removeGrouping(formatExactPrice(prefill.targetRate, defaultView));
    setDraft({ view: defaultView, text: prefillText, presetPercent: null, prefill });
  } else if (view.srcToken !== pair.srcToken || view.dstToken !== pair.dstToken) {
    setDraft({ ...draft, view: defaultView, text: '', presetPercent: null });
  }

  const { targetRate, error } = validateTargetPrice(text, view);

  function setText(nextText) {
    setDraft({ ...draft, text: nextText, presetPercent: null });
  }

  /** Sets the price `percent` better than the market: higher for a sale, lower for a purchase. */
  function selectPreset(percent) {
    const price = convertRateToPrice(marketRate, view) * (1 + (view.isInverted ? -percent : percent) / 100);
    setDraft({ ...draft, text: removeGrouping(formatPrice(price)), presetPercent: percent });
  }

  function invertView() {
    const nextView = { ...view, isInverted: !view.isInverted };
    // A reciprocal is rounded, so inverting it back restores the text that it came from.
    if (text === draft.inversion?.text) {
      setDraft({ ...draft, view: nextView, text: draft.inversion.sourceText, inversion: null });
      return;
    }
    const nextText = targetRate ? removeGrouping(formatPrice(convertRateToPrice(targetRate, nextView))) : '';
    setDraft({
      ...draft,
      view: nextView,
      text: nextText,
      presetPercent: null,
      inversion: { text: nextText, sourceText: text },
    });
  }

  return {
    view,
    text,
    presetPercent,
    targetRate,
    marketRate,
    error,
    isWorseThanMarket: targetRate !== null && marketRate !== null && isWorseThanMarket(targetRate, marketRate),
    setText,
    selectPreset,
    invertView,
  };
}
