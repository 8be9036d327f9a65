import { useNavigation } from "@react-navigation/native";
import { useSession } from "../../hooks/useSession";
import ListRow from "../ListRow";

export default function AccountRow() {
  const navigation = useNavigation();
  const { member } = useSession();
  return (
    <ListRow
      icon="person-circle-outline"
      title="Account"
      subtitle={member.email}
      onPress={() => navigation.navigate("Account")}
    />
  );
}
