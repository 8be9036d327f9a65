/** The text of a sample company. The staff member at each index works in the department at that index. */
export const USUAL_PROFILE = {
  name: "Riverside Clinic",
  adminName: "Priya Nair",
  staffNames: ["Tom Becker", "Lena Okafor", "Omar Haddad"],
  departments: [
    { name: "Billing", prefix: "B", startNumber: 1, counterNames: ["Counter 1", "Counter 2", "Counter 3"] },
    { name: "Pharmacy", prefix: "P", startNumber: 1, counterNames: ["Window A", "Window B"], targetWaitMinutes: 15 },
    { name: "Lab", prefix: "L", startNumber: 1, counterNames: ["Room 4"], isPriorityEnabled: true },
  ],
  displayName: "Waiting room",
  customers: [
    { customerName: "Maria Santos", note: "Insurance form" },
    {},
    { customerName: "Jonas Weber" },
    { customerName: "Aiko Tanaka", note: "Needs a wheelchair" },
    {},
  ],
};

/** Every text at its maximum length, and four-digit labels from the second token on. */
export const LONGEST_PROFILE = {
  name: "Northwestern Metropolitan Community Health and Wellness Cent",
  adminName: "Maximiliana Wolkenstein-Featherstonehaug",
  staffNames: [
    "Bartholomew Montgomery-Wolfeschlegelstei",
    "Guadalupe Villanueva de la Madrid Montes",
    "Muhammad Abdurrahman Al-Khwarizmi Mansou",
  ],
  departments: [
    {
      name: "Outpatient Registration and Insurance De",
      prefix: "ABC",
      startNumber: 999,
      counterNames: ["Admissions Window 01", "Admissions Window 02", "Admissions Window 03"],
    },
    {
      name: "Women's and Children's Pharmacy Services",
      prefix: "WWW",
      startNumber: 999,
      counterNames: ["Medication Counter A", "Medication Counter B"],
      targetWaitMinutes: 15,
    },
    {
      name: "Haematology and Microbiology Sample Room",
      prefix: "LAB",
      startNumber: 999,
      counterNames: ["Examination Room 104"],
      isPriorityEnabled: true,
    },
  ],
  displayName: "Ground floor waiting room, west entrance",
  customers: [
    {
      customerName: "Wilhelmina Alexandrovna Rozhdestvenskaya",
      note: "Needs an interpreter and a wheelchair, and has brought the referral letter, the insurance card and last month's results.",
    },
  ],
};
