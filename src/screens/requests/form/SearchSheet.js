import OptionRow from '~components/Common/OptionRow';
import SearchInput from '~components/Common/SearchInput';
import Sheet from '~components/Common/Sheet';
import PagedList from '~components/Layout/PagedList';

/**
 * A Sheet that picks one item of a list that the server searches, and closes.
 *
 * Props:
 * - title, value (an item's id), onChange(item), onClose
 * - searchLabel, search, onSearchChange(text)
 * - query, empty: as PagedList takes them
 * - describeItem(item): the props of its OptionRow
 * - defaultOption: the props of an OptionRow above the list, which picks null
 */
const SearchSheet = ({
  title,
  value,
  onChange,
  onClose,
  searchLabel,
  search,
  onSearchChange,
  describeItem,
  defaultOption,
  ...listProps
}) => {
  const renderOption = (item, option) => (
    <OptionRow
      {...option}
      isSelected={(item?.id ?? null) === value}
      onPress={() => {
        onClose();
        onChange(item);
      }}
    />
  );
  return (
    <Sheet
      {...{title, onClose}}
      isTall
      isScrollable={false}
      header={
        <SearchInput
          label={searchLabel}
          value={search}
          onChangeText={onSearchChange}
        />
      }>
      <PagedList
        {...listProps}
        header={defaultOption && !search && renderOption(null, defaultOption)}
        renderItem={item => renderOption(item, describeItem(item))}
      />
    </Sheet>
  );
};

export default SearchSheet;
