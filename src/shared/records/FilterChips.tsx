import styled from 'styled-components/native';
import { Chip, Row } from '../components';
import { spacing } from '../constants/theme';

interface FilterChipsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Selects which records a list shows. The chips keep to one row, which scrolls across the gutters. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <FullWidthScroll
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Chips role="radiogroup">
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Chips>
    </FullWidthScroll>
  );
}

const FullWidthScroll = styled.ScrollView`
  flex-grow: 0;
  margin: 0px -${spacing.md}px;
`;

const Chips = styled(Row)`
  padding: 0px ${spacing.md}px;
`;
