/**
 * Space-separated words that occur under any goal: function words, days and times, and the verbs and nouns of
 * generic errands. A short history cannot show that they are uninformative, so they are listed.
 */
export const STOP_WORDS = {
  en: `a about account add after again all also am an and any apply appointment appt are as ask at back bday be before
    best big birthday book bring but buy by call can cancel card change check choose clean com come compare confirm
    copy date day decide deposit did do doc does done down drop early else email evening extra fee figure fill final
    find finish first fix follow for form free fri friday from full get gift give go good grab half has have help her
    him his how http https i idea if in info into is it just keep last late learn leave letter list look make maybe me
    meet meeting min mon monday month more morning move my near need new next no not note now of off old on once one
    only open option or order other our out over own paperwork pay payment per photo pick plan pm prep price print put
    quote re read register remind renew replace reply request reschedule research return review sat saturday schedule
    second see sell send set share she should sign signup small so some soon start still stop stuff submit sun sunday
    take talk tell text than thank that the their them then there they thing think this those three through thu thurs
    thursday ticket time to today tomorrow tonight too transfer try tue tues tuesday two under until up update us use
    visit want was we wed wednesday week weekend were what when where which while who why will with without write www
    year you your`,
  es: `a abrir actualizar al algo alta ante antes año apuntar arreglar avisar baja bajar buscar cada cambiar cambio
    cancelar cargar cerrar cita coger como comparar comprar comprobar con confirmar contestar copia correo cosas cual
    cuando cumple cumpleaños dar de decidir dejar del desde después devolver día documento domingo donde dos el elegir
    empezar en encargar entre entregar enviar es esa escribir ese eso esta este falta fecha fin final firmar foto
    grande ha hablar hacer hasta hay hora hoy imprimir informe inscripción ir jueves la las lavar le leer limpiar
    lista llamar llevar lo los lunes mail mandar mañana martes más me mensaje mes mi miércoles mirar mis montar muy no
    noche nos nueva nuevo o organizar otro pagar pago papeles para pasar pedir pequeño pero plazo poner por precio
    preguntar preparar presupuesto primer primera primero probar prueba que quedar quien quiere reclamar recoger
    recordar regalo rellenar renovar repasar reserva reservar responder reunión revisar revisión sacar sábado se
    segunda segundo semana si sin sobre solicitar solicitud son su subir sus tarde terminar tiene toda todo traer tres
    un una última último vender ver viejo viene viernes visita y ya`,
  he: `אבל או אולי אותו אחרון אחרי איך אין איפה אישור אל אם אצל את בדיקה בוקר בין בלי בקשה גדול גם דוח הוא הודעה הולדת
    הזמנה היא היום הצעת הרשמה זה חדש חדשה חודש חמישי טופס טלפון טפסים יום יש ישן כבר כל כמה לא לאסוף לארגן לבדוק לבחור
    לבטל לבקר לבקש לברר לדבר לה להביא להגיש להדפיס להוסיף להוציא להוריד להזמין להחזיר להחליט להחליף להירשם להכין
    להעביר להשוות להתחיל להתכונן להתקשר לו לחדש לחזור לחפש לחתום לכתוב ללכת ללמוד למכור למלא למצוא לנקות לסגור לסדר
    לסיים לעבור לעדכן לעזור לענות לעשות לפני לפתוח לקבוע לקבל לקחת לקנות לקרוא לראות לשאול לשים לשלוח לשלם לתאם לתקן
    לתת מה מול מחיר מחר מי מייל מסמך מקדמה מתי מתנה סופי סיכום עד עדיין עוד על עם ערב פגישה צריך קטן ראשון רביעי רוצה
    רק רשימה שבוע שבת שוב שיחה שישי של שלה שלו שלי שלישי שנה שני שעה תאריך תור תשלום`,
  ja: `キャンセル コピー チェック ネット プラン メモ メール リスト 予定 予約 今年 今日 今月 今週 作成 依頼 修正
    写真 前日 午前 午後 受取 土曜 変更 完了 対応 対策 当日 手続 手配 振込 提出 支払 整理 日曜 日程 明日 時間
    曜日 更新 書類 最終 月曜 期限 木曜 来年 来月 来週 検討 毎日 比較 水曜 注文 準備 火曜 用意 申請 申込 発送
    登録 相談 確認 締切 見学 見直 見積 記入 設定 調整 購入 返事 返信 連絡 週末 金曜 開始 電話`,
};
