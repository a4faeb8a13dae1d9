import { importFile } from '@belfry/core/imports/staffApi';
import type { PlacesKey } from '@belfry/core/places/api';
import { staffPlaces } from '@belfry/core/places/staffApi';
import type { Demo } from './demo';

/** As a clerk would bring them: one spreadsheet for each feature. */
const sheets: Partial<Record<PlacesKey, string>> = {
  facilities: `Name;Kind;Step-free;Address;Position;Phone;Hours;Description;Website
Library of the Aure;Library;yes;3 rue des Tanneurs;43.6092 3.8781;01 99 00 21 10;Tu-Fr 10:00-12:30,14:00-18:30, Sa 10:00-17:00;Books, films and games, with a quiet room upstairs. Free for residents.;https://library.valmont.example
Les Prés swimming pool;Pool;yes;12 route du Stade;43.6151 3.8862;01 99 00 21 20;Mo-Fr 07:00-09:00,12:00-21:00, Sa,Su 09:00-18:00;A 25-metre pool and a paddling pool.
Riverside park;Park;yes;Quai de l’Aure;43.6051 3.8835;;24/7;Lawns, a playground and the towpath.
Belfry museum;Culture;no;1 place du Beffroi;43.6087 3.8801;01 99 00 21 30;We-Su 14:00-18:00;The town’s history, and 212 steps to the bells.
Alice Milliat gym;Sport;yes;14 route du Stade;43.6158 3.8871;01 99 00 21 40;Mo-Sa 08:00-22:00`,
  shops: `Name;Trade;Address;Position;Phone;Hours;Description
Au Pain du Beffroi;Bakery;6 place du Beffroi;43.6083 3.8792;01 99 00 22 10;Tu-Sa 06:30-19:30, Su 07:00-13:00;Sourdough baked on the premises.
Le Comptoir de l’Aure;Restaurant;2 quai de l’Aure;43.6058 3.8822;01 99 00 22 20;Tu-Sa 12:00-14:30,18:00-01:00;Terrace on the river.
Épicerie Benali;Food;17 rue du Marché;43.6098 3.8809;01 99 00 22 30;Mo-Su 08:00-22:00
La Page Blanche;Books;8 rue Haute;43.6104 3.8774;01 99 00 22 40;Tu-Sa 10:00-19:00
Atelier Capucine;Florist;31 avenue de la Gare;43.6039 3.8788;01 99 00 22 50`,
  associations: `Name;Theme;Audience;Description;Meets;Membership;E-mail;Address;Position
Valmont Rowing Club;Sport;Teenagers, Adults;Learn to row on the Aure, for fun or to race.;Wednesdays and Saturday mornings;€120 a year;rowing@clubs.example;20 quai de l’Aure;43.6044 3.8851
Little Judokas;Sport;Children;Judo from the age of four.;Tuesdays at 17:00;€90 a year;judo@clubs.example;14 route du Stade;43.6158 3.8871
The Belfry Choir;Culture;Adults, Seniors;Forty voices and no audition.;Thursdays at 20:00;€35 a year;choir@clubs.example
Good Neighbours;Helping others;Seniors;Volunteers who visit, shop and drive for older residents.;;Free;neighbours@clubs.example`,
  health: `Name;Speciality;Takes new patients;Makes home visits;Address;Position;Phone;Hours
Dr Amina Rousseau;Family doctor;yes;yes;5 rue des Remparts;43.6110 3.8790;01 99 00 23 10;Mo-Fr 08:30-12:30,14:00-19:00
Dr Luc Ferrand;Family doctor;no;;11 avenue de la Gare;43.6049 3.8779;01 99 00 23 20;Mo,Tu,Th,Fr 09:00-18:00
Dr Sofia Marin;Dentist;yes;;2 rue du Moulin;43.6062 3.8841;01 99 00 23 30;Mo-Th 09:00-17:30
Tilleuls nursing practice;Nurse;yes;yes;7 allée des Tilleuls;43.6139 3.8844;01 99 00 23 40`,
  schools: `Name;Level;School day;Head;Address;Position;Phone
Les Tilleuls;Nursery;08:30 to 16:30;Claire Aubert;1 allée des Tilleuls;43.6134 3.8838;01 99 00 24 10
Jules Ferry;Primary;08:30 to 16:30;Marc Lenoir;10 rue des Écoles;43.6121 3.8819;01 99 00 24 20
Collège Simone Veil;Middle school;08:00 to 17:00;Nadia Perrin;40 route du Stade;43.6169 3.8880;01 99 00 24 30`,
  parking: `Name;Spaces;Disabled bays;Charging bays;Height limit;Free;Price;Address;Position;Hours
Belfry car park;180;6;8;1.9;no;€1.20 an hour;Place du Beffroi;43.6080 3.8804;Mo-Sa 07:00-01:00
Station park and ride;320;10;12;2.1;yes;;Avenue de la Gare;43.6031 3.8772;24/7
Riverside;45;2;;;yes;;Quai de l’Aure;43.6054 3.8846;24/7`,
  recycling: `Name;Materials;Address;Position;Hours
Market square;Glass, Paper;Rue du Marché;43.6096 3.8813;Mo-Su 07:00-22:00
Station;Glass, Clothes;Avenue de la Gare;43.6042 3.8768;Mo-Su 07:00-22:00
Town hall lobby;Batteries;Place du Beffroi;43.6085 3.8797;Mo-Fr 08:30-17:00
Recycling centre;Cardboard, Electricals, Garden waste, Batteries;Chemin des Prés;43.6192 3.8915;Mo-Sa 09:00-12:00,14:00-18:00`,
  markets: `Name;Sells;Stalls;Covered;Address;Position;Hours
Belfry market;Food, Flowers, Clothes;60;;Place du Beffroi;43.6086 3.8799;We,Sa 08:00-13:00
Growers’ evening;Food, Local growers;14;yes;Rue du Marché;43.6099 3.8806;Fr 16:30-20:00
Riverside flea market;Second-hand;80;;Quai de l’Aure;43.6055 3.8829;Su[1] 07:00-14:00`,
};

export async function fillPlaces({ staff, day }: Demo): Promise<void> {
  await Promise.all(
    (Object.entries(sheets) as [PlacesKey, string][]).map(([featureKey, csv]) =>
      staff.call(importFile, { params: { featureKey }, file: new File([csv], `${featureKey}.csv`) }),
    ),
  );
  const feature = 'facilities';
  const { items } = await staff.call(staffPlaces.list, { params: { feature }, query: { q: 'swimming' } });
  for (const pool of items) {
    const closures = [{ from: day(4), to: day(8), reason: 'Yearly draining' }];
    await staff.call(staffPlaces.update, { params: { feature, id: pool.id }, body: { ...pool, closures } });
  }
}
