import { useNavigation } from "@react-navigation/native";
import { useMembers } from "../../hooks/useMembers";
import { formatCount } from "../../lib/format";
import DeleteCompanyRow from "../account/DeleteCompanyRow";
import DataState from "../DataState";
import ListCard from "../ListCard";
import Notice from "../Notice";
import Section from "../Section";

export default function CompanyDeletion() {
  const navigation = useNavigation();
  const { members, ...membersResult } = useMembers();
  const otherMemberCount = members.length - 1;

  return (
    <Section title="Closing down">
      <DataState result={membersResult}>
        {() => (
          <>
            {otherMemberCount > 0 && (
              <Notice
                message={`Only its last member can delete a company. Remove the ${formatCount(otherMemberCount, "other member")} first.`}
                actionLabel="Open Staff"
                onAction={() => navigation.navigate("Staff")}
              />
            )}
            <ListCard>
              <DeleteCompanyRow isDisabled={otherMemberCount > 0} />
            </ListCard>
          </>
        )}
      </DataState>
    </Section>
  );
}
