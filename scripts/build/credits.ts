// What the product ships that no package's own licence file covers.

export const INTRODUCTION = `Crew Manager is built with the data, fonts and software below.

The towns in its gazetteer, and the cities by which a time zone can be found, are from GeoNames (https://www.geonames.org), under the Creative Commons Attribution 4.0 licence (https://creativecommons.org/licenses/by/4.0/). They were reduced to names, regions and populations, and other spellings were added.

The towns' time zones were worked out from the boundaries of timezone-boundary-builder (https://github.com/evansiroky/timezone-boundary-builder), © OpenStreetMap contributors. The boundaries and the table made from them, server/dist/towns.tsv in the package, are available under the Open Database License 1.0 (https://opendatacommons.org/licenses/odbl/1-0/).

The time zone rules are from the IANA Time Zone Database (https://www.iana.org/time-zones), which is in the public domain.

PDFs are set in the DejaVu fonts, whose licence is below under dejavu-fonts-ttf.

The server contains ical.js, unchanged, under the Mozilla Public License 2.0. Its source code is at https://github.com/kewisch/ical.js and in the npm package of the version named below.

The list starts with works that come inside other packages. It then has the packages that the server, the web app and the phone app depend on, some of which serve only to build them.`;

interface InnerWork {
  heading: string;
  /** An SPDX identifier. */
  licence: string;
  /** Takes the place of the standard text's own copyright line. */
  copyright?: string;
}

export const INNER_WORKS: InnerWork[] = [
  {
    heading: 'The Feather icons (https://feathericons.com), in @expo/vector-icons',
    licence: 'MIT',
    copyright: 'Copyright (c) 2013-2023 Cole Bemis',
  },
  {
    heading: 'Unicode’s character data, in PDFKit’s packages, and its names of countries, in the gazetteer',
    licence: 'Unicode-3.0',
  },
  {
    heading: 'core-js (https://github.com/zloirock/core-js), in PDF.js',
    licence: 'MIT',
    copyright: 'Copyright (c) 2014-2024 Denis Pushkarev',
  },
  {
    heading: 'OpenJPEG (https://github.com/uclouvain/openjpeg), in PDF.js',
    licence: 'BSD-2-Clause',
    copyright: `Copyright (c) 2002-2014, Universite catholique de Louvain (UCL), Belgium
Copyright (c) 2002-2014, Professor Benoit Macq
Copyright (c) 2001-2003, David Janssens
Copyright (c) 2002-2003, Yannick Verschueren
Copyright (c) 2003-2009, Francois-Olivier Devaux
Copyright (c) 2003-2014, Antonin Descampe
Copyright (c) 2005, Herve Drolon, FreeImage Team
Copyright (c) 2008, 2011-2012, Centre National d'Etudes Spatiales (CNES), FR
Copyright (c) 2012, CS Systemes d'Information, France
All rights reserved.`,
  },
];
