/** Latitude and longitude of places spread over each country, by ISO code. Model-labelled. */
const PLACES = `
AR -24,-65 -26,-54 -35,-59 -54,-68
AU -13,131 -17,145 -34,151 -32,116
BO -16,-68 -18,-63
BR -3,-60 -13,-39 -23,-46 -31,-52
BZ 17,-89
CA 49,-123 44,-79 64,-100
CL -19,-70 -33,-71 -53,-71
CM 4,12 10,14
CN 40,116 23,113 22,101 30,91 44,88
CO 5,-74 11,-74 -2,-72
CR 10,-84
DE 54,9 48,11
EC 0,-78 -4,-79 -1,-90
ES 40,-4 43,-3 28,-16
ET 9,39 5,39
FI 60,25 68,26
FR 49,2 44,4
GB 52,-1 57,-4
GH 6,0 10,-1
GT 15,-91 17,-90
HN 14,-87
ID -6,107 -1,120 -4,138
IN 28,77 10,77 27,95 34,78
IT 45,9 38,14
JP 43,143 36,140 26,128
KE -1,37 -3,40
KR 37,127
MG -19,47
MX 29,-111 19,-99 17,-92
MY 3,102 6,117
NG 7,4 12,9
NI 12,-86
NO 60,10 70,25
NZ -37,175 -45,170
PA 9,-82 8,-78
PE -4,-73 -12,-77 -13,-71
PH 15,121 7,125
PL 52,21 53,15
RO 45,29 46,24
RU 56,38 44,42 52,104 43,132
SE 56,13 66,20
SG 1,104
SV 14,-89
TH 19,99 14,101 7,100
TR 41,29 38,40
TZ -3,36 -9,34
UG 0,32 -1,30
US 61,-150 47,-122 34,-118 32,-110 26,-98 26,-81 41,-74 21,-157
VE 10,-67 6,-62
VN 22,104 11,107
ZA -34,19 -24,31`;

export const COUNTRIES = PLACES.trim()
  .split('\n')
  .map((line) => {
    const [code = '', ...places] = line.split(' ');
    const positions = places.map((place) => {
      const [lat = NaN, lon = NaN] = place.split(',').map(Number);
      return { lat, lon };
    });
    return { code, positions };
  });
