import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createRange } from '@/lib/collection/createRange';
import { type ClockTime, fromClockTime, type LocalTime, toClockTime } from '@/lib/date/localTime';

import { ChipGrid } from '../ui/ChipGrid';
import { SegmentedControl } from '../ui/SegmentedControl';

const PERIODS = ['pm', 'am'] as const;
const HOURS = createRange(1, 12);
const MINUTES = createRange(0, 11).map((index) => index * 5);

/** Supplies the parts that the user has not chosen yet. */
const INITIAL_TIME = '20:00';

interface TimePickerProps {
  value: LocalTime | null;
  onChange(time: LocalTime): void;
  /** Called after the minute, which is the last part, is chosen. */
  onComplete?(): void;
}

export function TimePicker({ value, onChange, onComplete }: TimePickerProps): ReactNode {
  const { t, formatNumber } = useLocalizer();
  const clockTime = toClockTime(value ?? INITIAL_TIME);
  const changeTime = (changes: Partial<ClockTime>): void =>
    onChange(fromClockTime({ ...clockTime, ...changes }));

  const handleMinuteChange = (minute: number): void => {
    changeTime({ minute });
    onComplete?.();
  };

  return (
    <>
      <SegmentedControl
        label={t('form.period')}
        segments={PERIODS.map((period) => ({ value: period, label: t(`date.periodName.${period}`) }))}
        value={clockTime.period}
        onChange={(period) => changeTime({ period })}
      />
      <ChipGrid
        label={t('form.hour')}
        isLabelVisible
        columnCount={6}
        options={HOURS.map((hour) => ({ value: hour, label: formatNumber(hour) }))}
        value={value === null ? undefined : clockTime.hour}
        onChange={(hour) => changeTime({ hour })}
      />
      <ChipGrid
        label={t('form.minute')}
        isLabelVisible
        columnCount={6}
        options={MINUTES.map((minute) => ({
          value: minute,
          label: formatNumber(String(minute).padStart(2, '0')),
        }))}
        value={value === null ? undefined : clockTime.minute}
        onChange={handleMinuteChange}
      />
    </>
  );
}
