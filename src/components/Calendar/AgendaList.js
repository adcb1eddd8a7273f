import {StyleSheet, View} from 'react-native';
import Section from '~components/Common/Section';
import Content from '~components/Layout/Content';
import PagedList from '~components/Layout/PagedList';
import {contentWidths, spacing} from '~theme';
import {useIsWide} from '~utils/useIsWide';

function flattenSections(sections) {
  return sections.flatMap(({title, emptyMessage, services}) => {
    const description = services.length === 0 && emptyMessage;
    return services.length > 0 || description
      ? [{id: title, heading: {title, description}}, ...services]
      : [];
  });
}

/**
 * Services under headings, with a calendar panel above them on a phone and beside them on a wide screen.
 *
 * Props:
 * - panel
 * - sections: `{title, services, emptyMessage}`; one with neither services nor emptyMessage is left out
 * - renderService(service), and those of PagedList
 */
const AgendaList = ({panel, sections, renderService, ...props}) => {
  const isWide = useIsWide();
  return (
    <View style={styles.panes}>
      {isWide && (
        <View style={styles.panel}>
          <Content>{panel}</Content>
        </View>
      )}
      <PagedList
        header={!isWide && panel}
        items={flattenSections(sections)}
        renderItem={item =>
          item.heading ? <Section {...item.heading} /> : renderService(item)
        }
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: contentWidths.full + 2 * spacing.xxl,
  },
  panel: {width: '48%', maxWidth: 480, marginRight: -spacing.xl},
});

export default AgendaList;
