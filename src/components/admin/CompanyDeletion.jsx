import { useNavigation } from "@react-navigation/native";
import { useMembers } from "../../hooks/useMembers";
import DeleteCompanyRow from "../account/DeleteCompanyRow";
import DataState from "../DataState";
import ListCard from "../ListCard";
import Notice from "../Notice";
import Section from "../Section";

export default function CompanyDeletion() {
  const navigation = useNavigation();
  const { members, ...membersResult } = useMembers();
  const hasOtherMembers = members.length > 1;

  return (
    <Section title="Closing down">
      <DataState result={membersResult}>
        {() => (
          <>
            {hasOtherMembers && (
              <Notice
                message="Only its last member can delete a company. Remove everyone else first."
                actionLabel="Open Staff"
                onAction={() => navigation.navigate("Staff")}
              />
            )}
            <ListCard>
              <DeleteCompanyRow isDisabled={hasOtherMembers} />
            </ListCard>
          </>
        )}
      </DataState>
    </Section>
  );
}
