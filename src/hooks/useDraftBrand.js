import { useWatch } from "react-hook-form";
import { colorSchema } from "../../domain/schemas/branding";
import { deriveBrandColors } from "../lib/brandColors";
import { useBrand } from "./useBrand";
import { useSession } from "./useSession";

/**
 * The result of useBrand as it would be after saving the Branding `form`. A half-typed color shows the saved one. The
 * server computes the print bitmap, so a newly picked logo has none and is returned as `unsavedLogoUrl` too.
 */
export function useDraftBrand(form) {
  const { company } = useSession();
  const savedBrand = useBrand();
  const values = useWatch({ control: form.control });
  const { ticketHeader, ticketFooter, logoUrl = savedBrand.logoUrl } = values;
  const isLogoSaved = logoUrl === savedBrand.logoUrl;
  const parseColor = (name) => colorSchema.safeParse(values[name]).data ?? company[name];

  return {
    unsavedLogoUrl: isLogoSaved ? null : logoUrl,
    brand: {
      name: savedBrand.name,
      logoUrl,
      printBitmap: isLogoSaved ? savedBrand.printBitmap : null,
      ticketHeader,
      ticketFooter,
      colors: deriveBrandColors({ primaryColor: parseColor("primaryColor"), accentColor: parseColor("accentColor") }),
    },
  };
}
