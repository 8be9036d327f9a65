import { useBrand } from "../../hooks/useBrand";
import { styles } from "../../styles/auth/FullScreenMessage.styles";
import BrandGradient from "../BrandGradient";

export default function FullScreenMessage({ children }) {
  return (
    <BrandGradient colors={useBrand().colors} style={styles.container}>
      {children}
    </BrandGradient>
  );
}
