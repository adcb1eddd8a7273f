import {useState} from 'react';
import Button from '~components/Common/Button';
import IconButton from '~components/Common/IconButton';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Section from '~components/Common/Section';
import {QUALIFICATION_ICON} from '~utils/icons';
import NewQualificationSheet from './NewQualificationSheet';
import RemoveQualificationSheet from './RemoveQualificationSheet';

/**
 * The agency's qualifications, with Add and Remove.
 *
 * Props: qualifications.
 */
const QualificationSection = ({qualifications}) => {
  const [isAdding, setIsAdding] = useState(false);
  const [removedName, setRemovedName] = useState(null);
  return (
    <Section
      title="Qualifications"
      description="What providers can declare and requests can ask for."
      action={
        <Button
          variant="link"
          icon="plus"
          label="Add"
          aria-label="Add qualification"
          onPress={() => setIsAdding(true)}
        />
      }>
      <ListCard>
        {qualifications.map(name => (
          <ListRow
            key={name}
            icon={QUALIFICATION_ICON}
            title={name}
            action={
              qualifications.length > 1 && (
                <IconButton
                  icon="trash-can-outline"
                  label={`Remove ${name}`}
                  color="textSecondary"
                  onPress={() => setRemovedName(name)}
                />
              )
            }
          />
        ))}
      </ListCard>
      {isAdding && (
        <NewQualificationSheet
          qualifications={qualifications}
          onClose={() => setIsAdding(false)}
        />
      )}
      {removedName && (
        <RemoveQualificationSheet
          name={removedName}
          qualifications={qualifications}
          onClose={() => setRemovedName(null)}
        />
      )}
    </Section>
  );
};

export default QualificationSection;
