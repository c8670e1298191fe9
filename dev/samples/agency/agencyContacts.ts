import { buildContact } from "../builders";
import { AGENCY_IDS } from "../sampleIds";

// The French numbers are in the range reserved for fiction.
export const CLIENTS = {
  verlaine: buildContact({
    id: AGENCY_IDS.client,
    company: "Maison Verlaine",
    person: "Camille Verlaine",
    phone: "+33199001001",
    email: "camille@example.com",
    notes: "Prefers a call before 10:00. Invoices go to the accounts office.",
  }),
  gulfForum: buildContact({
    company: "Gulf Power Forum",
    person: "Noura Al-Salem",
    phone: "+96550000000",
    email: "noura@example.com",
  }),
  lumen: buildContact({ company: "Lumen Devices", person: "Wei Chen", email: "wei@example.com" }),
  atelier: buildContact({ company: "Atelier Nord", person: "Tom Okafor", phone: "+33199001004" }),
};

export const SUPPLIERS = {
  caterer: buildContact({
    id: AGENCY_IDS.supplier,
    kind: "supplier",
    company: "Traiteur Belleville",
    person: "Aïcha Benali",
    category: "Catering",
    phone: "+33199002001",
    email: "aicha@example.com",
  }),
  sound: buildContact({
    kind: "supplier",
    company: "Scène & Son",
    person: "Yann Perrin",
    category: "Sound and light",
    phone: "+33199002002",
  }),
  venue: buildContact({
    kind: "supplier",
    company: "Pavillon des Tilleuls",
    person: "Marc Garnier",
    category: "Venue",
    phone: "+33199002003",
  }),
  wine: buildContact({
    kind: "supplier",
    company: "Cave Saint-Roch",
    category: "Drinks",
    phone: "+33199002004",
  }),
  florist: buildContact({
    kind: "supplier",
    company: "Fleurs d’Elsa",
    person: "Elsa Novak",
    category: "Flowers",
    phone: "+33199002005",
  }),
  gulfCaterer: buildContact({
    kind: "supplier",
    company: "ضيافة الديرة",
    category: "تموين",
    phone: "+96550000001",
  }),
};
