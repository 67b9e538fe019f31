import { compact, uniqBy, xor } from 'es-toolkit';
import { Fragment, type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { rememberChoice, usePreferences } from '@/lib/preferences';
import { search } from '@/lib/search';
import { type Action, Button } from './button';
import { CheckboxRow, RadioRow } from './choice-rows';
import { SearchField, SelectField, type SelectFieldProps } from './field';
import { List } from './list';
import { Panel } from './panel';
import type { RowPosition } from './row';
import { Sheet } from './sheet';
import { EmptyState } from './states';
import { useWide } from './theme';

export type PickerOption = {
  value: string;
  label: string;
  subtitle?: string;
  /** More text that finds this option, such as pinyin or a code. */
  keywords?: string;
  leading?: ReactNode;
  badge?: ReactNode;
  disabled?: boolean;
};

export const namedOption = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });

export type PickerChoice =
  | { multiple?: false; value: string | null | undefined; onChange: (value: string) => void }
  | { multiple: true; value: readonly string[]; onChange: (value: string[]) => void };

export type PickerSource = {
  /** Undefined while they load. */
  options: readonly PickerOption[] | undefined;
  /** Names the list under which recent choices are remembered, and shown first. */
  recentKey?: string;
  searchLabel?: string;
  /** Offers what was typed as a last option, where the list cannot hold every answer. */
  typedOption?: (typed: string) => PickerOption;
  /** A button under the list, such as "New project" or "No leader". */
  action?: Action;
  /** Why the options did not load. */
  loadError?: string;
  onRetry?: () => unknown;
};

export type PickerFrame = { open: boolean; onClose: () => void; title: string; subtitle?: string };

/** Up to this many options are seen at a glance, and need no search. */
const SHORT_LIST = 7;

export function PickerSheet(props: PickerFrame & PickerSource & PickerChoice) {
  const { open, onClose, title, subtitle, options, recentKey, searchLabel, action } = props;
  const { t } = useTranslation();
  const short = !searchLabel && options !== undefined && options.length > 0 && options.length <= SHORT_LIST;

  function choose(value: string) {
    if (recentKey) rememberChoice(recentKey, value);
    if (props.multiple) return props.onChange(xor(props.value, [value]));
    onClose();
    props.onChange(value);
  }

  function renderOption({ value, label, keywords, ...row }: PickerOption, position?: RowPosition) {
    const Choice = props.multiple ? CheckboxRow : RadioRow;
    const checked = props.multiple ? props.value.includes(value) : props.value === value;
    return <Choice title={label} checked={checked} onChange={() => choose(value)} position={position} {...row} />;
  }

  function act() {
    onClose();
    action?.onPress();
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={title}
      subtitle={subtitle}
      fill={!short}
      footer={
        (action || props.multiple) && (
          <>
            {action && <Button variant="secondary" label={action.label} onPress={act} className="flex-1" />}
            {props.multiple && <Button label={t('common.done')} onPress={onClose} className="flex-1" />}
          </>
        )
      }
    >
      {short ? (
        <Panel>
          {options.map((option) => (
            <Fragment key={option.value}>{renderOption(option)}</Fragment>
          ))}
        </Panel>
      ) : (
        <SearchableOptions {...props} renderOption={renderOption} onChoose={choose} />
      )}
    </Sheet>
  );
}

type SearchableOptionsProps = PickerSource & {
  renderOption: (option: PickerOption, position: RowPosition) => ReactElement;
  onChoose: (value: string) => void;
};

const textOf = ({ label, subtitle = '', keywords = '' }: PickerOption) => `${label} ${subtitle} ${keywords}`;

function SearchableOptions(props: SearchableOptionsProps) {
  const { options, recentKey = '', searchLabel, typedOption, loadError, onRetry, renderOption, onChoose } = props;
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  // Read once, so that rows do not move under the finger while several are ticked.
  const [recentValues] = useState(() => usePreferences.getState().recent[recentKey] ?? []);

  const headings = { recent: t('common.recent'), more: t('common.more') };
  const matching = (text: string) => {
    const listed = search(options ?? [], text, textOf);
    return text && typedOption ? uniqBy([...listed, typedOption(text)], ({ value }) => value) : listed;
  };
  const found = options && matching(query);
  const recent = query ? [] : compact(recentValues.map((value) => options?.find((option) => option.value === value)));

  function chooseFirst() {
    const first = matching(typed.trim()).find((option) => !option.disabled);
    if (typed && first) onChoose(first.value);
  }

  return (
    <>
      <SearchField
        label={searchLabel ?? t('common.search')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={chooseFirst}
        autoFocus={useWide()}
      />
      <List
        key={query}
        items={found && [...recent, ...found.filter((option) => !recent.includes(option))]}
        keyOf={(option) => option.value}
        renderItem={renderOption}
        sectionOf={recent.length > 0 ? (option) => headings[recent.includes(option) ? 'recent' : 'more'] : undefined}
        error={options ? undefined : loadError}
        onRefresh={options ? undefined : onRetry}
        empty={
          <EmptyState
            icon="search"
            tone="muted"
            title={query ? t('common.noMatch', { query }) : t('common.noOptions')}
          />
        }
      />
    </>
  );
}

export type PickerFieldFrame = Omit<SelectFieldProps, 'value' | 'onPress'>;

/** A `SelectField` that opens a `PickerSheet`. */
export function PickerField({ ref, ...props }: PickerFieldFrame & PickerSource & PickerChoice) {
  const { label, placeholder, icon, disabled, error, hint, className, options = [] } = props;
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.filter(({ value }) => (props.multiple ? props.value.includes(value) : props.value === value));
  return (
    <>
      <SelectField
        ref={ref}
        {...{ label, placeholder, icon, disabled, error, hint, className }}
        value={chosen.map((option) => option.label).join(t('common.listSeparator'))}
        onPress={() => setOpen(true)}
      />
      <PickerSheet {...props} title={label} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
