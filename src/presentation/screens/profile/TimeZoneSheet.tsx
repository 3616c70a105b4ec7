import { useState, type ReactElement } from 'react';
import { listTimeZones, searchTimeZones } from '../../../domain/account/time-zones';
import { SelectionSheet } from '../../components/SelectionSheet';

interface TimeZoneSheetProps {
  selected: string;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
}

/** Mount it only while it is open, because listing the zones unpacks the data of each. */
export function TimeZoneSheet({ selected, onSelect, onClose }: TimeZoneSheetProps): ReactElement {
  const [options] = useState(() =>
    listTimeZones([selected, Intl.DateTimeFormat().resolvedOptions().timeZone], Date.now()),
  );
  return (
    <SelectionSheet
      visible
      title="Home time zone"
      options={options}
      selected={selected}
      searchLabel="Search by city or country"
      searchOptions={query => searchTimeZones(options, query)}
      emptyMessage="No matches. Try your country, or an offset such as UTC+1."
      onSelect={timeZone => timeZone !== selected && onSelect(timeZone)}
      onClose={onClose}
    />
  );
}
