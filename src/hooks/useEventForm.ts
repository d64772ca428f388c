import { yupResolver } from '@hookform/resolvers/yup';
import { createContext, use } from 'react';
import {
  type ControllerRenderProps,
  useController,
  useForm,
  useFormContext,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';

import type { validation } from '@/i18n/en';
import type { ParsedField } from '@/lib/api/constants';
import { getAllowedDateRange } from '@/lib/date/dateRange';
import { getYear, type LocalDate } from '@/lib/date/localDate';
import type { TitleFields } from '@/lib/event/buildEventTitle';
import { createEventFormSchema, DEPENDENT_FIELDS } from '@/lib/event/createEventFormSchema';
import {
  type EventSchedule,
  MAX_HOST_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_URL_LENGTH,
} from '@/lib/event/Event';
import { appendHost, type EventFormValues } from '@/lib/event/EventFormValues';
import { MAX_REMINDER_COUNT } from '@/lib/reminder/Reminder';

import { useToday } from './clockHooks';
import { useLocalizer } from './useLocalizer';

type ValidationKey = keyof typeof validation;

/** The fields of the form below that the parser was not sure of. */
export const UncertainFieldsContext = createContext<readonly ParsedField[] | undefined>(undefined);

/** `storedDate` is the date of the event that is being edited. */
export function useEventForm(
  defaultValues: EventFormValues,
  storedDate: LocalDate | null = null,
): UseFormReturn<EventFormValues> {
  const today = useToday();
  return useForm({
    defaultValues,
    resolver: yupResolver(createEventFormSchema(today, storedDate), undefined, { raw: true }),
  });
}

function useValidationMessage(key: string | undefined): string | undefined {
  const { t } = useLocalizer();
  const { minDate, maxDate } = getAllowedDateRange(useToday());
  if (!key) return undefined;

  return t(`validation.${key as ValidationKey}`, {
    minYear: getYear(minDate),
    maxYear: getYear(maxDate),
    maxNameLength: MAX_NAME_LENGTH,
    maxHostCount: MAX_HOST_COUNT,
    maxUrlLength: MAX_URL_LENGTH,
    maxNotesLength: MAX_NOTES_LENGTH,
    maxReminderCount: MAX_REMINDER_COUNT,
  });
}

interface EventFormField<Name extends keyof EventFormValues> {
  value: ControllerRenderProps<EventFormValues, Name>['value'];
  setValue(value: EventFormValues[Name]): void;
  /** Marks an uncertain value as checked without changing it. */
  confirmValue(): void;
  /** The props for `Field`: its translated messages, and the ref through which a refused save scrolls to it. */
  fieldProps: { error?: string; warning?: string; ref: ControllerRenderProps['ref'] };
}

/** Connects a component inside `EventForm` to one value. */
export function useEventFormField<Name extends keyof EventFormValues>(name: Name): EventFormField<Name> {
  const { getFieldState, trigger } = useFormContext<EventFormValues>();
  const { field, fieldState } = useController<EventFormValues, Name>({ name });
  const { value, onChange, onBlur: markTouched, ref } = field;
  const { t } = useLocalizer();
  const uncertainField = use(UncertainFieldsContext)?.find((fieldName) => fieldName === name);
  const warning =
    uncertainField && !fieldState.isTouched ? t(`review.uncertain.${uncertainField}`) : undefined;
  const error = useValidationMessage(fieldState.error?.message);

  const setValue = (nextValue: EventFormValues[Name]): void => {
    onChange(nextValue);
    markTouched();
    const invalidDependents = DEPENDENT_FIELDS[name]?.filter((dependent) => getFieldState(dependent).invalid);
    if (invalidDependents?.length) void trigger(invalidDependents);
  };

  const confirmValue = (): void => {
    if (warning !== undefined) markTouched();
  };

  return { value, setValue, confirmValue, fieldProps: { error, warning, ref } };
}

export function useEventFormTitleFields(): TitleFields {
  const { control } = useFormContext<EventFormValues>();
  const [occasionType, subjectName, hosts, pendingHost] = useWatch({
    control,
    name: ['occasionType', 'subjectName', 'hosts', 'pendingHost'],
  });
  return { occasionType: occasionType ?? 'other', subjectName, hosts: appendHost(hosts, pendingHost) };
}

export function useEventFormSchedule(): EventSchedule {
  const { control } = useFormContext<EventFormValues>();
  const [date, startTime, endTime] = useWatch({ control, name: ['date', 'startTime', 'endTime'] });
  return { date, startTime, endTime };
}
