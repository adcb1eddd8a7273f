import {useState} from 'react';
import AgencyRow from '~components/Account/AgencyRow';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Section from '~components/Common/Section';
import {useUser} from '~context/SessionContext';
import ChangeAgencySheet from './ChangeAgencySheet';

/** The agency's phone number; a pending user can also change agency here. */
const AgencySection = () => {
  const {status} = useUser();
  const [isChanging, setIsChanging] = useState(false);
  return (
    <Section title="My agency">
      <ListCard>
        <AgencyRow />
        {status === 'pending' && (
          <ListRow
            icon="swap-horizontal"
            title="Change agency"
            subtitle="If an agency gave you a code"
            onPress={() => setIsChanging(true)}
          />
        )}
      </ListCard>
      {isChanging && <ChangeAgencySheet onClose={() => setIsChanging(false)} />}
    </Section>
  );
};

export default AgencySection;
