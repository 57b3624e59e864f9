// The names on routings that the gazetteer's sources lack.

/** GeoNames numbers these countries' regions, and people write their postal codes. */
export const REGION_CODES: Record<string, string[]> = {
  CA: ['', 'AB', 'BC', 'MB', 'NB', 'NL', '', 'NS', 'ON', 'PE', 'QC', 'SK', 'YT', 'NT', 'NU'],
  AU: ['', 'ACT', 'NSW', 'NT', 'QLD', 'SA', 'TAS', 'VIC', 'WA'],
};

/** Reads `key=name,name; key=name`. */
const namesBy = (list: string): Record<string, string[]> =>
  Object.fromEntries(
    list.split(/;\s*/).map((entry) => {
      const [key = '', names = ''] = entry.split('=');
      return [key, names.split(',')];
    }),
  );

export const OTHER_AREA_NAMES = namesBy(
  `US=America,United States of America; GB=UK,Great Britain; NL=Holland,NED; DE=GER,D; CH=SUI,SWI; DK=DEN;
  PT=POR; HR=CRO; GR=GRE; IE=IRE,Eire,ROI; ES=SPA; CZ=Czech Republic; TR=Turkey; KR=Korea; AE=UAE; SI=SLO;
  JP=JAP; AT=A; FR=F; BE=B; IT=I; HK=Hong Kong; CA-QC=PQ,QUE; CA-ON=ONT; CA-NL=Newfoundland; CA-PE=PEI; CA-SK=Sask;
  CA-AB=Alta; CA-MB=Man; US-AL=Ala; US-AZ=Ariz; US-AR=Ark; US-CA=Calif; US-CO=Colo; US-CT=Conn; US-DE=Del;
  US-FL=Fla; US-IL=Ill; US-IN=Ind; US-KS=Kan; US-MA=Mass; US-MI=Mich; US-MN=Minn; US-MS=Miss; US-MT=Mont;
  US-NE=Neb; US-NV=Nev; US-OK=Okla; US-OR=Ore; US-PA=Penn; US-TN=Tenn; US-TX=Tex; US-WA=Wash; US-WV=WVa;
  US-WI=Wis,Wisc; US-WY=Wyo`,
);

/** By the name that GeoNames gives, and the country. */
export const OTHER_TOWN_NAMES = namesBy(
  `New York City/US=New York,NYC; Los Angeles/US=LA; Washington, D.C./US=DC; Québec/CA=Quebec City;
  Köln/DE=Cologne; Munich/DE=München; Nürnberg/DE=Nuremberg; Hannover/DE=Hanover; Braunschweig/DE=Brunswick;
  Vienna/AT=Wien; Genève/CH=Geneva,Genf; Luzern/CH=Lucerne; Bern/CH=Berne; Milan/IT=Milano; Rome/IT=Roma;
  Turin/IT=Torino; Florence/IT=Firenze; Naples/IT=Napoli; Venice/IT=Venezia; Genoa/IT=Genova; Padova/IT=Padua;
  Lisbon/PT=Lisboa; Porto/PT=Oporto; Sevilla/ES=Seville; Prague/CZ=Praha,Prag; Warsaw/PL=Warszawa;
  Kraków/PL=Cracow; The Hague/NL=Den Haag; 's-Hertogenbosch/NL=Den Bosch; Antwerpen/BE=Antwerp,Anvers;
  Gent/BE=Ghent; Brugge/BE=Bruges; Brussels/BE=Bruxelles,Brussel; Copenhagen/DK=København,Kopenhagen;
  Århus/DK=Aarhus; Göteborg/SE=Gothenburg; Athens/GR=Athina; Bucharest/RO=București; Belgrade/RS=Beograd;
  Luxembourg/LU=Luxembourg City; Mexico City/MX=Ciudad de México,CDMX; Kyiv/UA=Kiev; Mumbai/IN=Bombay;
  Bengaluru/IN=Bangalore`,
);
