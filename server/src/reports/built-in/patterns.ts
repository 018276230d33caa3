// All four languages' patterns apply to every comment, because a team writes in several, whatever
// the reader's language is. `\b` knows only ASCII letters, so other alphabets use spaces instead.

/** The first group of each is the requested action. */
export const REQUEST_PATTERNS = [
  /(?<!\b(?:how|what|when|where|which|who|why)\b[^,]{0,40})\b(?:can|could|would|will) (?:you|u) (?!(?:be|like|believe|not|prefer|rather|mind)\b)(?:please |pls |also |just |maybe )*(.+)/iu,
  /\b(?:(?:I|we)(?: still)? need you to|any chance you c(?:an|ould)|(?:great|help|appreciate it) if you could|would you be able to) (.+)/iu,
  /\b(?:don['’]t forget to|^remember to|^make sure (?:to|you)) (.+)/iu,
  /(?:^|[,:] )(?:we|you) (?:still |also )?(?:need to|have to|must) (?!be\b)(.+)/iu,
  /(?:^|[,:] )(?:please|pls),? (?!(?:note|find attached|ignore|disregard)\b)(.+)/iu,
  /(?:^|^\S+[,:] )((?:send|call|check|review|confirm|sign|book|update|share|upload|order|ask|tell|bring|pay|approve|forward|let) (?:me|us|the|an?|it|them|your|our) .+)/iu,
  /(?:^|[¿,:]\s*)(?:(?:me|nos|le) )?(?:puedes|podr[íi]as|podéis|te importar[íi]a),? (?:por favor,? )?(.+\?.*)/iu,
  /(?:^|[¿,:]\s*)(?:no olvides|no te olvides de|acu[ée]rdate de|tienes que|hay que|tenemos que|por favor|porfa),? (.+)/iu,
  /(?:^|[,:] )((?:m[áa]nda|env[íi]a|p[áa]sa|av[íi]sa|conf[íi]rma|di)me .+|(?:manda|envía|revisa|confirma|firma|sube|reserva) (?:el|la|los|las|tu) .+)/iu,
  /(?:^|, )(?:תוכלי?|תוכלו|אל תשכחי?|נא|צריך|חייבים) (?:בבקשה )?(ל.+)/u,
  /(?:^|, )(?:את יכולה|אתה יכול|אפשר) (?:בבקשה )?(ל.+\?)/u,
  /(?:^|, )(?:אשמח אם (?:תוכלי? )?|(?:אני )?צרי(?:ך|כה) ש(?=ת)|בבקשה,? )(.+)/u,
  /(?:^|, )(ת(?:שלח|בדוק|בדק|עדכן|עדכנ|אשר|זמין|זמינ|תקשר|חתום|חתמ|עביר)[יו]? .+)/u,
  /^(?!yes\b|no\b|sí|si\b|כן)(.{6,}?),? (?:please|por favor|בבקשה)[.!?]*$/iu,
];

/** A request that has no instruction to extract, and is quoted whole. */
export const INDIRECT_REQUEST_PATTERN =
  /\b(?:(?:I|we)(?: still)? need your|waiting (?:for|on) (?:you|your)|would you mind|necesit(?:o|amos) (?:que|tu)|esperando tu|falta tu)\b|מחכ(?:ה|ים) ל\S+ (?:שלך|ממך)|(?:て|で)(?:ほしい|欲しい)|(?:いただける|もらえる)と(?:助かり|幸い|うれし|嬉し)|お願いしたい|必要があります/iu;

export const JAPANESE_ADDRESSEE = /^[^、]{1,12}(?:さん|様|くん|ちゃん)、/u;
export const JAPANESE_REQUEST_ENDING =
  /ください|下さい|(?:もらえ|いただけ|頂け|くれ)(?:ます(?:でしょう)?か|ませんか|る(?=[?？]))|(?:よろしく)?お願い(?:します|いたします|できますか)/u;

/** Rewrites the verb before a request's ending as an instruction. The first match applies. */
export const JAPANESE_VERB_REWRITES: [RegExp, string][] = [
  [/(?<=\p{Script=Han}{2}|[\p{Script=Katakana}ーを])して(?:おいて)?$/u, 'する'],
  [/(?<=見|教え|決め|調べ|知らせ|伝え|まとめ)て(?:おいて)?$/u, 'る'],
  [/(?<=送|作|取)って(?:おいて)?$/u, 'る'],
  [/(?<=返|渡|直|出|探|話)して(?:おいて)?$/u, 'す'],
  [/ご(\p{Script=Han}{2})(?:を|のほど)?、?$/u, '$1'],
  [/(?<=\p{Script=Han}{2}|[\p{Script=Katakana}ー])を$/u, ''],
];

export const QUESTION_ENDING =
  /[?？]["”»」)!！\s\p{Extended_Pictographic}]*$|(?:です|ます|ません|でしょう|ました)か。?$/u;

/** In chat, a question often has no question mark. */
export const QUESTION_OPENING =
  /(?:^|, )(?:(?:what|when|where|which|who|how)(?: \p{L}+)? )?(?:(?:do|did|are) (?:you|we)|have you|should (?:I|we)) |^¿|^האם /iu;

/** Greetings and formulas that look like a question or a request and ask for nothing. */
export const COURTESY_PATTERNS = [
  /^¿?(?:how are you|how['’]s it going|really|right|isn['’]t|qué tal|cómo estás|en serio|verdad|מה שלומך|מה נשמע|באמת)(?: that \p{L}+)?[?!]*$/iu,
  /\b(?:how was your|can you believe|guess what|let (?:me|us) know if (?:you (?:need|have any)|there['’]?s? (?:is )?anything))|av[íi]same si necesitas|אם (?:צריך|תצטרכי?) (?:עוד )?משהו/iu,
  /(?<!ご\p{Script=Han}{2}(?:を|のほど)?、?)よろしくお願い|お元気ですか|(?:ご安心|ご了承|お待ち|気をつけて)ください/u,
];

/** The author withdraws their earlier questions and requests, or confirms that they were met. */
export const RETRACTION_PATTERN =
  /\bnever ?mind\b|\bignore (?:that|my)\b|\bno need\b|\bfound it\b|olvídalo|no hace falta|ya lo encontré|לא משנה|אין צורך|הסתדרתי|解決しました|不要です|見つかりました|受け取りました|^(?:received|recibido|קיבלתי)/iu;

/** The start of a reply that accepts a request. */
export const ACCEPTANCE_PATTERN =
  /^(?:(?:sure|ok|okay|yes|yep|of course|no problem|will do|on it|I['’]ll|I will|sí|vale|claro|dale|de acuerdo|voy a|me pongo|בטח|כן|אין בעיה|סבבה|אוקיי|(?:אני )?(?:על זה|אשלח|אטפל))(?!\p{L})|はい|了解|承知|わかりました|かしこまりました|👍)/iu;

/** A reply that fulfils a request, however it starts. */
export const FULFILMENT_PATTERN =
  /(?<!\p{L})(?:done|sent|signed|booked|paid|attached|just \p{L}+ed|here(?:['’]s| is| it is| you go)|hecho|listo|enviad[oa]|firmado|aquí (?:está|tienes)|ya (?:está|l[oa])|\p{Script=Hebrew}{3,}תי|בוצע|נשלח|הנה|מצורף)(?!\p{L})|https?:|(?<!承知(?:いた)?し|了解(?:いた)?し|わかり|かしこまり)ました|済み|完了/iu;

/** A reply that postpones the answer to a question. */
export const DEFERRAL_PATTERN =
  /\b(?:let me|I['’]ll|I will) (?:check|ask|find out|get back|let you know)\b|\bnot sure yet\b|lo (?:miro|pregunto) y|te digo (?:algo|luego|mañana)|déjame (?:mirar|ver)|אבדוק|אחזור אלי|確認(?:いた)?します|確認してみます/iu;

/** The author's own intention. The first group of each is the action. */
export const COMMITMENT_PATTERNS = [
  /(?:^|[,:] )(?:I['’]ll|I will|(?:I )?(?:still )?need to|I have to|to-?do:) (?!(?:be|not|never|see|take|have|go with|miss|try)\b)(.+)/iu,
  /(?:^|[,:] )(?:voy a|tengo que|me encargo de) (?!estar\b)(.+)/iu,
  /(?:^|, )(?:אני )?(?:צריכה|צריך) (ל.+)/u,
  /(?:^|, )(?:אני )?(א(?:שלח|בדוק|טפל|זמין|תקשר|כין|עדכן) .+)/u,
  /^(.+(?:ておきます|送ります|(?:確認|対応|連絡|予約)します))ね?[。！!]?$/u,
];

/** Text that means little without the sentence before it: "Sign it", "Any thoughts?". */
export const ANAPHORA_PATTERN =
  /^(?:\S+ ){1,3}(?:it|them)\b|\b(?:this|that|a look)\W*$|what do you think|any (?:thoughts|ideas|objections)|^\p{L}+[aei]rl[oa]s?\b|un vistazo$|qué te parece|qué opinas|(?:את|על) זה|(?:אותו|אותה|עליו|עליה)(?: |$)|מה דעתך|^(?:これ|それ|どれ|こちら|どちら)|^どう思|^いかが/iu;

export const URGENCY_PATTERN =
  /(?<!\b(?:not|no es) |n['’]t |לא )(?:\b(?:asap|urgent(?:ly|e)?|right away|blocked|cuanto antes)\b|ב?דחוף|בהקדם)|至急|早急/iu;
