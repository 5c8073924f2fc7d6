import { Group, GroupRow } from './group';
import { Icon, type IconName } from './icon';
import { Sheet, type SheetControl } from './sheet';

export type MenuItem = {
  label: string;
  icon: IconName;
  hint?: string;
  danger?: boolean;
  onPress: () => void;
};

type MenuProps = SheetControl & {
  title: string;
  subtitle?: string;
  /** A false entry is skipped, so that an item can stand behind a condition. */
  items: readonly (MenuItem | false | null | undefined)[];
};

export function MenuSheet({ items, ...sheet }: MenuProps) {
  return (
    <Sheet {...sheet}>
      <Group>
        {items.map(
          (item) =>
            item && (
              <GroupRow
                key={item.label}
                {...item}
                trailing={null}
                onPress={() => {
                  sheet.onClose();
                  item.onPress();
                }}
              />
            ),
        )}
      </Group>
    </Sheet>
  );
}

type ChoiceProps<Value> = SheetControl & {
  title: string;
  options: readonly { value: Value; label: string; hint?: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function ChoiceSheet<Value extends string | number>(props: ChoiceProps<Value>) {
  const { options, value: chosen, onChange, ...sheet } = props;
  return (
    <Sheet {...sheet}>
      <Group>
        {options.map(({ value, ...option }) => (
          <GroupRow
            key={value}
            {...option}
            role="radio"
            aria-checked={value === chosen}
            trailing={value === chosen ? <Icon name="checkmark" tone="accent" /> : null}
            onPress={() => {
              sheet.onClose();
              onChange(value);
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}
