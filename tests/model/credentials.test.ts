import { isValidCode, normalizeCode, normalizeEmail } from "@/model/credentials";

test.each([
  " Taro-Y@Example.com ",
  "ｔａｒｏ－ｙ＠ｅｘａｍｐｌｅ．ｃｏｍ",
  "taroーy@example。com",
  "taroｰy@example｡com",
  "taro−y@example.com\u200b",
  "taro‐y@example.com",
])("the address %j is normalized", (text) => {
  expect(normalizeEmail(text)).toBe("taro-y@example.com");
});

test.each(["０１２ ３４５", "012-345", "012ー345", "012345.", "確認コード：012345"])(
  "the code %j is normalized",
  (text) => {
    expect(normalizeCode(text)).toBe("012345");
  },
);

test.each(["", "01234", "0123456", "O12345"])("the code %j is invalid", (text) => {
  expect(isValidCode(normalizeCode(text))).toBe(false);
});
